import 'react-native-gesture-handler/jestSetup'

const FRAME_DURATION_MS = 16

// The preset's versions fire without delay and record every call, so a looping animation fills a core.
globalThis.requestAnimationFrame = callback =>
	setTimeout(() => callback(Date.now()), FRAME_DURATION_MS)
performance.now = () => Date.now()

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest')
)
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native/Libraries/AppState/AppState', () => ({
	__esModule: true,
	default: require('../app-state').fakeAppState
}))

// jest-expo's mock returns zero bytes and empty ciphertext. Expo's WebCrypto implementation is real.
jest.mock('expo-crypto/build/ExpoCrypto', () => require('expo-crypto/build/ExpoCrypto.web'))
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
	require('expo-crypto/build/aes/ExpoCryptoAES.web')
)

// FlashList renders no row without a measured layout. This viewport holds 60 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const viewport = { x: 0, y: 0, width: 400, height: 6000 }
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 100 })
	}
})
