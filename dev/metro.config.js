const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { createFilesHandler } = require('./server/files-handler');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

const handleFileRequest = createFilesHandler(path.join(__dirname, '.data'));
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handleFileRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
