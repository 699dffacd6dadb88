// In Jest a bundled asset resolves to its path on disk, so fakes can read the real file.
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
