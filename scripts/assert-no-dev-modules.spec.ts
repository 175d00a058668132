import { assertNoDevModules } from './assert-no-dev-modules'

describe('assertNoDevModules', () => {
	it('accepts a package that has a directory named dev', () => {
		const modulePaths = ['/index.ts', '/node_modules/library/dev/index.js']

		expect(() => assertNoDevModules(modulePaths, 'index.ts')).not.toThrow()
	})

	it('names a module from dev/', () => {
		const modulePaths = ['/index.ts', '/dev/ports.ts']

		expect(() => assertNoDevModules(modulePaths, 'index.ts')).toThrow('dev/ports.ts')
	})

	it('rejects paths that are not relative to the repository root', () => {
		const modulePaths = ['/checkout/index.ts', '/checkout/dev/ports.ts']

		expect(() => assertNoDevModules(modulePaths, 'index.ts')).toThrow('does not list entryPath')
	})
})
