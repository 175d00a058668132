// Metro resolves an asset to a numeric id.
module.exports = 1
