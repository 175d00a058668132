import { getBackendAddress, getPortOffset, getPorts } from './ports'

describe('ports', () => {
	afterEach(() => jest.restoreAllMocks())

	it('shares no port between offsets that differ by 20', () => {
		const allPorts = [...Object.values(getPorts(0)), ...Object.values(getPorts(20))]

		expect(new Set(allPorts).size).toBe(allPorts.length)
	})

	it('locates the backend from the URL that served the client', () => {
		const address = getBackendAddress(new URL('http://192.0.2.7:8181'), 'metro')

		expect(address).toEqual({ host: '192.0.2.7', ports: getPorts(100) })
	})

	it('names the variable and its value when the offset is not an integer', () => {
		jest.replaceProperty(process, 'env', { WARDROOM_PORT_OFFSET: 'ten' })

		expect(getPortOffset).toThrow('WARDROOM_PORT_OFFSET is "ten"')
	})
})
