import { resetToSeed } from '../backend/reset-to-seed'
import { startBackend } from '../backend/start-backend'
import { serveFrontends } from '../frontends/serve-frontends'
import { checkIndexCoverage } from '../indexes/check-index-coverage'
import { runProcess } from '../runner/child-process'
import { runWithServices } from '../runner/run-with-services'
import type { ServiceGroup } from '../runner/service-group'

const UNIT_PROJECTS = ['unit', 'components', 'components-android']
const EMULATOR_PROJECTS = ['server', 'acceptance']

// Usage: test.ts [part [arguments for Jest or Playwright]]
const PARTS = ['unit', 'emulator', 'e2e']
const [requestedPart, ...runnerArguments] = process.argv.slice(2)
const selectedParts = requestedPart === undefined ? PARTS : [requestedPart]

function runJest(services: ServiceGroup, projects: string[]): Promise<void> {
	return runProcess(services, [
		'jest',
		...runnerArguments,
		'--verbose',
		'--selectProjects',
		...projects
	])
}

runWithServices(async services => {
	if (requestedPart !== undefined && !PARTS.includes(requestedPart)) {
		throw new Error(`The test part is "${requestedPart}"; expected one of ${PARTS.join(', ')}`)
	}
	if (selectedParts.includes('unit')) await runJest(services, UNIT_PROJECTS)
	if (requestedPart === 'unit') return

	await startBackend(services)
	if (selectedParts.includes('emulator')) await runJest(services, EMULATOR_PROJECTS)
	if (selectedParts.includes('e2e')) {
		await Promise.all([resetToSeed(), serveFrontends(services)])
		await runProcess(services, ['playwright', 'test', ...runnerArguments])
	}
	await checkIndexCoverage()
})
