const path = require('node:path')

const { createMetroConfig } = require('../scripts/create-metro-config')

module.exports = {
	...createMetroConfig(__dirname),
	// app/ and core/ are outside this project root.
	watchFolders: [path.resolve(__dirname, '..')]
}
