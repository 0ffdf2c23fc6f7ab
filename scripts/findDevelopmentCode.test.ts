import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentCode } from './findDevelopmentCode';

let bundleDirectory: string;

beforeEach(() => {
  bundleDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-'));
});

afterEach(() => {
  rmSync(bundleDirectory, { recursive: true });
});

function writeBundle(sources: string[], code = ''): void {
  writeFileSync(path.join(bundleDirectory, 'main.js'), code);
  writeFileSync(path.join(bundleDirectory, 'main.js.map'), JSON.stringify({ sources }));
}

test.each(['/dev/stand-ins/dialer.ts', '../dev/seed.ts', '/test/fakeServices.ts'])(
  'reports the source file %s',
  (sourcePath) => {
    writeBundle(['/index.ts', sourcePath]);

    expect(findDevelopmentCode(bundleDirectory, [])).toEqual([`main.js contains ${sourcePath}`]);
  },
);

test.each(['/app/devices/list.ts', '/node_modules/library/dev/index.js'])(
  'accepts the source file %s',
  (sourcePath) => {
    writeBundle([sourcePath]);

    expect(findDevelopmentCode(bundleDirectory, [])).toEqual([]);
  },
);

test('reports a forbidden string whose file the source map omits', () => {
  writeBundle(['/index.ts'], 'const password = "demo-secret";');

  expect(findDevelopmentCode(bundleDirectory, ['demo-secret'])).toEqual(['main.js contains demo-secret']);
});

test('throws when there is no source map to inspect', () => {
  expect(() => findDevelopmentCode(bundleDirectory, [])).toThrow('has no source map');
});
