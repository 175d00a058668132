const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')
const { Worker, workerData } = require('node:worker_threads')

const SOURCE_DIRECTORIES = ['app', 'core', 'functions/src']

function listSourcePaths(rootDir) {
	return SOURCE_DIRECTORIES.map(directory => path.join(rootDir, directory))
		.flatMap(directory =>
			fs.readdirSync(directory, { recursive: true }).map(name => path.join(directory, name))
		)
		.filter(sourcePath => /(?<!\.spec|\.d)\.tsx?$/.test(sourcePath))
}

function transformFiles({ sourcePaths, config }) {
	const transformer = require('./transformer')
	for (const sourcePath of sourcePaths) {
		try {
			transformer.process(fs.readFileSync(sourcePath, 'utf8'), sourcePath, { config })
		} catch {
			// A test that imports the file reports its syntax error.
		}
	}
}

/** Imports load lazily, so with an empty cache Babel would run inside a test's timeouts. */
module.exports = async function fillTransformCache(
	{ maxWorkers },
	{ cacheDirectory, cwd, rootDir }
) {
	const allPaths = listSourcePaths(rootDir)
	const workers = Array.from({ length: maxWorkers }, (_, workerIndex) => {
		const sourcePaths = allPaths.filter((_, index) => index % maxWorkers === workerIndex)
		return new Worker(__filename, {
			workerData: { sourcePaths, config: { cacheDirectory, cwd, rootDir } }
		})
	})
	await Promise.all(workers.map(worker => once(worker, 'exit')))
}

if (require.main === module) transformFiles(workerData)
