import { randomInt } from 'node:crypto'

import { startBackend } from '../backend/start-backend'
import { runProcess } from '../runner/child-process'
import { runWithServices } from '../runner/run-with-services'

const MAX_RANDOM_SEED = 1_000_000

// Usage: soak.ts [seed...]
const seeds = process.argv.slice(2).join() || String(randomInt(MAX_RANDOM_SEED))

runWithServices(async services => {
	if (!/^\d+(,\d+)*$/.test(seeds)) throw new Error(`The seeds are "${seeds}"; expected integers`)
	await startBackend(services)
	// Jest resolves the Firebase build that phones run. Node's build has another transport.
	await runProcess(
		services,
		['jest', '--verbose', '--testMatch', '**/*.soak.ts', '--selectProjects', 'server'],
		{ environment: { SOAK_SEEDS: seeds } }
	)
})
