const androidPreset = require('jest-expo/android/jest-preset')
const iosPreset = require('jest-expo/ios/jest-preset')

// Keeps Node's `fetch`: under Jest, Expo's own is a stub that sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

const SETUP_DIRECTORY = '<rootDir>/tests/support/jest'

/** Name prefixes of the packages that ship ES modules, TypeScript, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
	'@?expo',
	'@?firebase/',
	'@?react-native',
	'@exodus/bytes',
	'@react-navigation',
	'@shopify/flash-list',
	'encoding-sniffer',
	'request-filtering-agent',
	'standard-navigation'
]

function defineNodeProject(displayName, roots) {
	return {
		displayName,
		roots,
		testMatch: ['**/*.spec.ts'],
		resolver: `${SETUP_DIRECTORY}/resolver.js`,
		moduleNameMapper: {
			'\\.(css|otf|png)$': `${SETUP_DIRECTORY}/asset-stub.js`,
			'^lucide-react-native/icons/': `${SETUP_DIRECTORY}/icon-stub.js`,
			'^@/(.*)$': '<rootDir>/app/$1',
			'^@(admin|functions)/(.*)$': '<rootDir>/$1/src/$2',
			'^@(core|dev|tests)/(.*)$': '<rootDir>/$1/$2'
		},
		transform: { '\\.m?[jt]sx?$': `${SETUP_DIRECTORY}/transformer.js` },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
			`${SETUP_DIRECTORY}/.+\\.js$`
		],
		setupFilesAfterEnv: [
			`${SETUP_DIRECTORY}/setup.ts`,
			`${SETUP_DIRECTORY}/setup-firestore-transport.ts`
		],
		// A global lookup is slow in Jest's sandbox, and React and tweetnacl make these in inner loops.
		sandboxInjectedGlobals: ['Array', 'Error', 'Float64Array', 'JSON', 'Math', 'Object']
	}
}

function definePhoneProject(displayName, roots, preset) {
	const project = defineNodeProject(displayName, roots)
	return {
		...project,
		testMatch: ['**/*.spec.tsx'],
		testEnvironment: preset.testEnvironment,
		haste: preset.haste,
		moduleFileExtensions: preset.moduleFileExtensions,
		setupFiles: [...preset.setupFiles, `${SETUP_DIRECTORY}/native-module-mocks.ts`],
		setupFilesAfterEnv: [`${SETUP_DIRECTORY}/setup-rendering.ts`, ...project.setupFilesAfterEnv]
	}
}

module.exports = {
	testTimeout: 180_000,
	testSequencer: `${SETUP_DIRECTORY}/sequencer.js`,
	// The parent process mostly waits, so no core is reserved for it.
	maxWorkers: '100%',
	// With a limit even a single file runs in a worker, which Jest stops if it does not exit.
	workerIdleMemoryLimit: '1GB',
	projects: [
		defineNodeProject('unit', ['admin', 'app', 'core', 'dev', 'functions', 'scripts']),
		definePhoneProject('components', ['app'], iosPreset),
		definePhoneProject('components-android', ['app'], androidPreset),
		defineNodeProject('server', ['tests/functions', 'tests/rules', 'tests/services']),
		definePhoneProject('acceptance', ['tests/acceptance'], iosPreset)
	]
}
