// Exports both phone bundles to Hermes bytecode, and fails if either contains development files.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
// Source map paths start at the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

runExpo('cli', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  assert.equal(path.extname(bundlePath), '.hbc', `The ${platform} bundle is not Hermes bytecode.`);

  const { sources } = readJson(`${bundlePath}.map`);
  // If the path format changed, FORBIDDEN_SOURCE_PATTERN would silently match nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}.`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources}.`);

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} modules.`);
}
