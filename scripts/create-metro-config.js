const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const path = require('node:path')

function createMetroConfig(projectRoot) {
	return withNativeWind(getDefaultConfig(projectRoot), {
		input: path.resolve(__dirname, '../global.css'),
		inlineRem: 16,
		// tsconfig.json already lists NativeWind's types.
		disableTypeScriptGeneration: true
	})
}

module.exports = { createMetroConfig }
