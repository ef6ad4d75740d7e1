import tseslint from 'typescript-eslint';

export default [
  { ignores: ['dist'] },
  ...tseslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(src|dev|web|test)/',
              message: 'Server source must not import the app, dev tooling or tests.',
            },
          ],
        },
      ],
    },
  },
];
