// What Metro makes of a bundled file: the number under which it is registered.
module.exports = 1;
