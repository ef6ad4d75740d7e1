import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['simulation/*.test.ts'],
    reporters: ['dot'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // The simulation never crashes PostgreSQL, so a commit need not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
  },
});
