import { resetToSeed } from '../backend/reset-to-seed'
import { startBackend } from '../backend/start-backend'
import { serveFrontends } from '../frontends/serve-frontends'
import { runProcess } from '../runner/child-process'
import { runWithServices } from '../runner/run-with-services'

runWithServices(async services => {
	await startBackend(services)
	await Promise.all([resetToSeed(), serveFrontends(services)])
	await runProcess(services, [
		'playwright',
		'test',
		'--config=playwright.screenshots.config.ts',
		...process.argv.slice(2)
	])
})
