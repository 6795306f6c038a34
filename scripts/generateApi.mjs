// Writes server/openapi.json and the app's client. With --check, fails if either is stale.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { generateApi } from 'swagger-typescript-api';

const OUTPUT_DIRECTORY = 'tools/api/generated';

const document = execFileSync('.venv/bin/python', ['-m', 'dev.export_openapi'], {
  cwd: 'server',
  encoding: 'utf8',
});
const { files } = await generateApi({
  spec: JSON.parse(document),
  output: false,
  fileName: 'Api.ts',
  httpClientType: 'axios',
  toJS: true,
  unwrapResponseData: true,
  silent: true,
});

const contentsByPath = { 'server/openapi.json': document };
for (const { fileName, fileExtension, fileContent } of files) {
  contentsByPath[`${OUTPUT_DIRECTORY}/${fileName}${fileExtension}`] = fileContent;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
