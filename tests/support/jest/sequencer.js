const { default: DefaultSequencer } = require('@jest/test-sequencer')

function isServiceTest({ path }) {
	return /tests[\\/]services/.test(path)
}

/** Service tests wait for real timeouts. Started last, they would leave the cores idle. */
module.exports = class ServicesFirstSequencer extends DefaultSequencer {
	sort(tests) {
		return super
			.sort(tests)
			.sort((first, second) => isServiceTest(second) - isServiceTest(first))
	}
}
