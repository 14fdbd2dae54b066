import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listBundleViolations } from './bundleViolations';

interface ExportMetadata {
  fileMetadata: Partial<Record<string, { bundle: string }>>;
}

const EXPORT_DIRECTORY = path.join(__dirname, '../../mobile/dist');

function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath));
}

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readExportedFile('metadata.json').toString()) as ExportMetadata;
  const bundlePath = metadata.fileMetadata[platform]?.bundle;
  if (!bundlePath) throw new Error(`Export has no bundle: platform=${platform}`);

  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`).toString()) as {
    sources: string[];
  };
  const violations = listBundleViolations(readExportedFile(bundlePath), sources);
  if (violations.length > 0) {
    throw new Error(`Bundle check failed: platform=${platform}\n${violations.join('\n')}`);
  }
  console.log(`Bundle check passed: platform=${platform} moduleCount=${sources.length}`);
}

checkBundle('ios');
checkBundle('android');
