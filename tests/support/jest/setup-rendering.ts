import { configure } from '@testing-library/react-native'

import { WAIT_TIMEOUT_MS } from '../wait-until'

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS })

// Listeners and storage update the tree at times that no `act` scope can cover.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
