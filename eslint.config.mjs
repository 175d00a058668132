import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.spec.{ts,tsx}', 'tests/**']
const PRODUCTION_PATHS = ['index.ts', 'app', 'core', 'functions', 'admin', 'scripts']
const VIEW_PATHS = ['app/App.tsx', 'app/components', 'app/hooks', 'app/navigation', 'app/providers']

/** No module under `target` may import one under `from`. */
const IMPORT_ZONES = [
	{ target: PRODUCTION_PATHS, from: ['dev', 'tests', 'benchmarks'] },
	{ target: 'core', from: ['app', 'functions', 'admin'] },
	{ target: 'functions', from: ['app', 'admin', 'core/hooks'] },
	{ target: 'admin', from: ['app', 'functions'] },
	{ target: 'app', from: ['functions', 'admin'] },
	{ target: 'app/libs', from: [...VIEW_PATHS, 'app/services'] },
	{ target: 'app/services', from: VIEW_PATHS },
	{ target: ['app/hooks', 'app/components/ui'], from: 'app/components/screens' },
	// A conversation never shows an ad.
	{
		target: ['app/components/messaging', 'app/components/screens/conversation'],
		from: ['app/components/ads', 'app/hooks/ads']
	}
]

const LUCIDE_BARREL = {
	name: 'lucide-react-native',
	allowTypeImports: true,
	message: 'Import lucide-react-native/icons/<name>: the barrel adds every icon to the bundle.'
}

const UI_RUNTIME_MODULES = {
	regex: '^(react|react-native.*|@react-native.*|expo|expo-.*|zustand)$',
	allowTypeImports: true,
	message: 'This directory must load in plain Node.'
}

export default defineConfig(
	globalIgnores([
		'**/dist/',
		'**/.expo/',
		'.cache/',
		'functions/lib/',
		'dev/functions/lib/',
		'test-results/'
	]),
	js.configs.recommended,
	typescript.configs.recommended,
	{
		linterOptions: { reportUnusedDisableDirectives: 'error' },
		plugins: { 'import-x': importX, 'react-hooks': reactHooks },
		settings: {
			'import-x/extensions': ['.ts', '.tsx'],
			'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })]
		},
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true }
			],
			'@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_BARREL] }],
			'import-x/no-cycle': ['error', { ignoreExternal: true }],
			'import-x/no-duplicates': 'error'
		}
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		rules: {
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true }
			],
			'import-x/no-restricted-paths': [
				'error',
				{ basePath: import.meta.dirname, zones: IMPORT_ZONES }
			],
			'react-hooks/exhaustive-deps': 'error',
			'react-hooks/rules-of-hooks': 'error'
		}
	},
	{
		files: ['app/services/**', 'core/**', 'functions/**'],
		// React hooks that the app and the console share.
		ignores: ['core/hooks/**'],
		rules: {
			'@typescript-eslint/no-restricted-imports': [
				'error',
				{ paths: [LUCIDE_BARREL], patterns: [UI_RUNTIME_MODULES] }
			]
		}
	},
	{
		// Tool configs are CommonJS, and a `jest.mock` factory cannot use an import.
		files: ['**/*.{js,cjs,mjs}', ...TEST_FILES],
		languageOptions: { globals: globals.node },
		rules: { '@typescript-eslint/no-require-imports': 'off' }
	}
)
