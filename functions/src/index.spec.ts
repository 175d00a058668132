import { FUNCTIONS_REGION } from '@core/api/region'

import { SECRET_NAMES } from './production-context'

function loadFunctions(variables) {
	jest.replaceProperty(process, 'env', { GCLOUD_PROJECT: 'demo-wardroom', ...variables })
	// The SDK keeps its options on `globalThis`, and warns when a second load sets them again.
	jest.spyOn(console, 'warn').mockImplementation()
	jest.resetModules()
	return jest.requireActual('./index')
}

describe('the production entry', () => {
	it('declares the region and the secrets of every function without configuration', () => {
		const endpoints = Object.values(loadFunctions({})).map(({ __endpoint }) => __endpoint)

		expect(endpoints).not.toHaveLength(0)
		for (const endpoint of endpoints) {
			expect(endpoint).toMatchObject({
				region: [FUNCTIONS_REGION],
				secretEnvironmentVariables: SECRET_NAMES.map(key => ({ key }))
			})
		}
	})

	it('stops an instance at start-up with the name of each missing variable', () => {
		const variables = {
			K_SERVICE: 'requestcode',
			SMTP_USER: 'user',
			SMTP_PASSWORD: 'password',
			SMTP_HOST: '127.0.0.1',
			SMTP_PORT: '587',
			MAIL_FROM_ADDRESS: 'sign-in@wardroom.example'
		}

		expect(() => loadFunctions(variables)).toThrow(
			'Missing or invalid configuration: HASH_SECRET, MEDIA_BUCKET'
		)
	})
})
