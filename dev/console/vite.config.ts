import { defineConfig } from 'vite'

import consoleConfig from '../../admin/vite.config'
import { LOOPBACK_HOST, getPorts } from '../ports'

export default defineConfig({
	...consoleConfig,
	root: import.meta.dirname,
	server: { host: LOOPBACK_HOST, port: getPorts().console, strictPort: true }
})
