import path from 'node:path'
import { type Plugin, build } from 'vite'

import { assertNoDevModules } from './assert-no-dev-modules'
import { REPOSITORY_ROOT } from './repository-root'

const devModuleCheckPlugin: Plugin = {
	name: 'dev-module-check',
	generateBundle() {
		const modulePaths = [...this.getModuleIds()].map(id => path.relative(REPOSITORY_ROOT, id))
		assertNoDevModules(modulePaths, 'admin/index.html')
	}
}

await build({
	configFile: path.join(REPOSITORY_ROOT, 'admin/vite.config.ts'),
	plugins: [devModuleCheckPlugin]
})
