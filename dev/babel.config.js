const appConfig = require('../babel.config')

/** Large packages that a browser runs as published: no JSX, Flow, worklets or `process.env`. */
const BROWSER_READY_PATTERN =
	/node_modules[\\/](@firebase|i18next|lodash|moment|re2js|react-dom[\\/]cjs|tweetnacl|zod)[\\/]/

module.exports = function configureBabel(api) {
	const isPreview = api.caller(caller => caller?.platform === 'web')
	if (!isPreview) return appConfig
	return {
		overrides: [{ ...appConfig, exclude: filePath => BROWSER_READY_PATTERN.test(filePath) }]
	}
}
