import { useServices } from '@/context/ServicesContext';
import { convertToFormKey, type KeyGenerator } from '@/lib/templates/templateContent';

export function useKeyGenerator(): KeyGenerator {
  const { cryptography } = useServices();
  return () => convertToFormKey(cryptography.createUuid());
}
