import { buildSync } from 'esbuild'

import { assertNoDevModules } from './assert-no-dev-modules'
import { FUNCTIONS_BUNDLE_OPTIONS } from './functions-bundle-options'

const ENTRY_PATH = 'functions/src/index.ts'

const { metafile } = buildSync({
	...FUNCTIONS_BUNDLE_OPTIONS,
	entryPoints: [ENTRY_PATH],
	outfile: 'functions/lib/index.js',
	sourcemap: true,
	metafile: true,
	logLevel: 'info'
})
assertNoDevModules(Object.keys(metafile.inputs), ENTRY_PATH)
