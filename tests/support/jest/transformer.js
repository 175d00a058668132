const { createHash } = require('node:crypto')
const fs = require('node:fs')
const path = require('node:path')

const FLOW_PACKAGE_PATTERN = /\/node_modules\/@?react-native\//
const EXPORT_DESCRIPTOR_PATTERN = /{ (?=get: \(\) => from\[key\])/
const TOOLCHAIN_KEY = [
	fs.readFileSync(__filename, 'utf8'),
	require('babel-preset-expo/package.json').version,
	require('esbuild/package.json').version
]

const BABEL_OPTIONS = {
	// The app's config adds only NativeWind, whose style sheet Metro compiles and Jest does not.
	configFile: false,
	caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'ios' },
	// An import loads at its first use, so a test file pays only for the code that it runs.
	presets: [['babel-preset-expo', { lazyImports: () => true }]],
	plugins: ['@babel/plugin-transform-dynamic-import']
}

function computeHash(...values) {
	return createHash('sha1')
		.update([...TOOLCHAIN_KEY, ...values].join('\0'))
		.digest('hex')
}

/** Jest caches per project. Babel is slow enough that the five projects share its output. */
function transformWithBabel(source, sourcePath, options) {
	const cachePath = path.join(
		options.config.cacheDirectory,
		'babel',
		computeHash(source, sourcePath)
	)
	if (fs.existsSync(cachePath)) return { code: fs.readFileSync(cachePath, 'utf8') }

	const transformer = require('babel-jest').createTransformer(BABEL_OPTIONS)
	const { code } = transformer.process(source, sourcePath, { ...options, instrument: false })
	const temporaryPath = `${cachePath}.${process.pid}`
	fs.mkdirSync(path.dirname(cachePath), { recursive: true })
	fs.writeFileSync(temporaryPath, code)
	fs.renameSync(temporaryPath, cachePath)
	return { code }
}

function transformWithEsbuild(source, sourcePath, { config }) {
	const { code } = require('esbuild').transformSync(source, {
		loader: /\.(tsx?)$/.exec(sourcePath)?.[1] ?? 'jsx',
		format: 'cjs',
		jsx: 'automatic',
		define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform ?? null) }
	})
	// `jest.spyOn` cannot replace an export that esbuild's helpers define as non-configurable.
	return { code: code.replace(EXPORT_DESCRIPTOR_PATTERN, '{ configurable: true, ') }
}

module.exports = {
	getCacheKey: (source, sourcePath, { instrument }) =>
		computeHash(source, sourcePath, instrument),
	/** esbuild is many times faster, but has no Flow syntax, worklets or `jest.mock` hoisting. */
	process(source, sourcePath, options) {
		const needsBabel =
			!sourcePath.includes('/node_modules/') || FLOW_PACKAGE_PATTERN.test(sourcePath)
		return (needsBabel ? transformWithBabel : transformWithEsbuild)(source, sourcePath, options)
	}
}
