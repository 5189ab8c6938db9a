import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'services/api/generated', entryFile: false },
  plugins: ['@hey-api/typescript'],
});
