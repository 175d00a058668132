// An icon has no text or role to query, and its SVG is a large share of a screen's elements.
module.exports = function Icon() {
	return null
}
