import { createEmitter } from '@/lib/createEmitter';
import type { Biometrics, BiometricType } from '@/services/biometrics';
import type { Connectivity } from '@/services/connectivity';
import type { Files } from '@/services/files';
import type { FileSharing, SharedFile } from '@/services/fileSharing';
import type { ScreenProtection } from '@/services/screenProtection';

export class FakeConnectivity implements Connectivity {
  private isServerReachable = true;
  private readonly emitter = createEmitter<boolean>();

  isConnected = async () => this.isServerReachable;

  subscribe = this.emitter.subscribe;

  /** Changes only what the device reports. The fake API's `faults` decide whether requests fail. */
  setIsConnected(isConnected: boolean) {
    if (isConnected === this.isServerReachable) return;
    this.isServerReachable = isConnected;
    this.emitter.emit(isConnected);
  }
}

export class FakeFiles implements Files {
  /** The raw text of each file, by path. */
  readonly contents = new Map<string, string>();
  isDiskFull = false;

  readText = async (path: string) => this.contents.get(path) ?? null;

  writeText = async (path: string, text: string) => {
    if (this.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    this.contents.set(path, text);
  };

  removeFile = async (path: string) => {
    this.contents.delete(path);
  };

  listFiles = async (directory: string) =>
    this.getPathsBelow(directory)
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));

  removeDirectory = async (directory: string) => {
    this.getPathsBelow(directory).forEach((path) => this.contents.delete(path));
  };

  private getPathsBelow(directory: string): string[] {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  shouldFail = false;

  shareFile = async (file: SharedFile) => {
    if (this.shouldFail) throw new Error('The share sheet did not open');
    this.sharedFiles.push(file);
  };
}

export class FakeBiometrics implements Biometrics {
  biometricType: BiometricType | null = null;
  shouldMatch = true;
  readonly promptMessages: string[] = [];

  getBiometricType = async () => this.biometricType;

  authenticate = async (promptMessage: string) => {
    this.promptMessages.push(promptMessage);
    return this.biometricType !== null && this.shouldMatch;
  };
}

export class FakeScreenProtection implements ScreenProtection {
  isStarted = false;
  isVideoAllowed = false;

  startProtection = () => {
    this.isStarted = true;
    return () => void (this.isStarted = false);
  };

  allowVideo = () => {
    this.isVideoAllowed = true;
    return () => void (this.isVideoAllowed = false);
  };
}
