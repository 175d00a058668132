const { createHash } = require('node:crypto')
const fs = require('node:fs')

const WORKLET_IMPORT_PATTERN = /from 'react-native-(gesture-handler|reanimated|worklets)'/
const EXPORT_DESCRIPTOR_PATTERN = /enumerable: true,(?=\s+get: )/g
const TOOLCHAIN_KEY = [
	fs.readFileSync(__filename, 'utf8'),
	require('@swc/core/package.json').version,
	require('react-native-worklets/package.json').version
]

/** The worklets compiler exists only as a Babel plugin. */
function compileWorklets(source, sourcePath) {
	return require('@babel/core').transformSync(source, {
		filename: sourcePath,
		configFile: false,
		retainLines: true,
		parserOpts: { plugins: ['typescript', 'jsx'] },
		plugins: ['react-native-worklets/plugin']
	}).code
}

function getParserOptions(sourcePath) {
	if (/\.tsx?$/.test(sourcePath)) return { syntax: 'typescript', tsx: sourcePath.endsWith('x') }
	if (!/\/node_modules\/@?react-native\//.test(sourcePath))
		return { syntax: 'ecmascript', jsx: true }
	return {
		syntax: 'flow',
		jsx: true,
		all: true,
		components: true,
		enums: true,
		patternMatching: true
	}
}

module.exports = {
	getCacheKey: (source, sourcePath, { instrument }) =>
		createHash('sha1')
			.update([...TOOLCHAIN_KEY, source, sourcePath, instrument].join('\0'))
			.digest('hex'),
	/** With an empty cache, the app's Babel preset would add about two minutes of CPU time. */
	process(source, sourcePath, { config }) {
		const hasWorklets =
			!sourcePath.includes('/node_modules/') && WORKLET_IMPORT_PATTERN.test(source)
		const { code, map } = require('@swc/core').transformSync(
			hasWorklets ? compileWorklets(source, sourcePath) : source,
			{
				filename: sourcePath,
				swcrc: false,
				isModule: 'unknown',
				inputSourceMap: false,
				sourceMaps: !sourcePath.includes('/node_modules/'),
				// An import loads at its first use, so a test file pays only for the code that it runs.
				module: { type: 'commonjs', lazy: { patterns: ['.'] } },
				jsc: {
					target: 'es2022',
					parser: getParserOptions(sourcePath),
					transform: {
						// Hoists `jest.mock` calls above the imports.
						hidden: { jest: true },
						// As in Babel's preset, a field that has only a type defines no property.
						useDefineForClassFields: false,
						react: { runtime: 'automatic' },
						optimizer: {
							simplify: false,
							globals: {
								envs: [],
								vars: {
									'process.env.EXPO_OS': JSON.stringify(
										config.haste.defaultPlatform ?? null
									)
								}
							}
						}
					}
				}
			}
		)
		// `jest.spyOn` cannot replace an export that is not configurable.
		return { code: code.replace(EXPORT_DESCRIPTOR_PATTERN, '$& configurable: true,'), map }
	}
}
