const path = require('node:path')

const rootConfig = require('../tailwind.config')

// Tailwind reads the config in Metro's working directory, and resolves `content` against it.
module.exports = {
	...rootConfig,
	content: rootConfig.content.files.map(pattern => path.posix.join('..', pattern))
}
