const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver')
const resolveWorkletsModule = require('react-native-worklets/jest/resolver')

const FIREBASE_CLIENT_PATTERN = /^@?firebase\/(app|auth|firestore|functions)$/

/** Every project tests the Firebase build that phones run. Other packages get their Node build. */
function getConditions(request, { conditions = [] }) {
	return FIREBASE_CLIENT_PATTERN.test(request)
		? ['react-native', 'require', 'browser']
		: [...conditions, 'node']
}

module.exports = function resolveModule(request, options) {
	return resolveWorkletsModule(request, {
		...options,
		conditions: getConditions(request, options),
		defaultResolver: (_, workletsOptions) =>
			resolveReactNativeModule(request, {
				...workletsOptions,
				defaultResolver: options.defaultResolver
			})
	})
}
