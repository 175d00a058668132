import { availableParallelism } from 'node:os'

import { resetToSeed } from '../backend/reset-to-seed'
import { startBackend } from '../backend/start-backend'
import { warmUpFunctions } from '../backend/warm-up-functions'
import { serveFrontends } from '../frontends/serve-frontends'
import { checkIndexCoverage } from '../indexes/check-index-coverage'
import { runProcess } from '../runner/child-process'
import { runWithServices } from '../runner/run-with-services'
import type { ServiceGroup } from '../runner/service-group'

const UNIT_FLAGS = ['--selectProjects', 'unit', 'components', 'components-android']
const EMULATOR_FLAGS = [
	// These tests often wait for the emulators, so one worker for each core leaves the cores idle.
	`--maxWorkers=${availableParallelism() + 2}`,
	'--selectProjects',
	'server',
	'acceptance'
]

// Usage: test.ts [part [arguments for Jest or Playwright]]
const PARTS = ['unit', 'emulator', 'e2e']
const [requestedPart, ...runnerArguments] = process.argv.slice(2)

// Rendering and bundling allocate many short-lived objects, and the default space holds 16 MB.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`

function isSelected(part: string): boolean {
	return requestedPart === undefined || requestedPart === part
}

function runJest(services: ServiceGroup, flags: string[]): Promise<void> {
	return runProcess(services, ['jest', ...runnerArguments, '--verbose', ...flags])
}

/** Leaves the backend running. */
async function runJestParts(services: ServiceGroup): Promise<void> {
	await Promise.all([
		startBackend(services).then(warmUpFunctions),
		isSelected('unit') && runJest(services, UNIT_FLAGS)
	])
	if (isSelected('emulator')) await runJest(services, EMULATOR_FLAGS)
}

runWithServices(async services => {
	if (!PARTS.some(isSelected)) {
		throw new Error(`The test part is "${requestedPart}"; expected one of ${PARTS.join(', ')}`)
	}
	if (requestedPart === 'unit') return runJest(services, UNIT_FLAGS)

	await Promise.all([runJestParts(services), isSelected('e2e') && serveFrontends(services)])
	if (isSelected('e2e')) {
		await resetToSeed()
		await runProcess(services, ['playwright', 'test', ...runnerArguments])
	}
	await checkIndexCoverage()
})
