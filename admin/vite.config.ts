import react from '@vitejs/plugin-react'
import path from 'node:path'
import tailwindcss from 'tailwindcss'
import { defineConfig } from 'vite'

export default defineConfig({
	root: import.meta.dirname,
	// The console and the app talk to one Firebase project, so they share the root .env.
	envDir: path.dirname(import.meta.dirname),
	envPrefix: 'EXPO_PUBLIC_',
	plugins: [react()],
	resolve: { tsconfigPaths: true },
	css: {
		postcss: { plugins: [tailwindcss(path.join(import.meta.dirname, 'tailwind.config.ts'))] }
	}
})
