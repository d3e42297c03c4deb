export { buildPublicImageUrl, buildSignedFileUrl } from './mediaUrls';
export { filesModule } from './module';
export { hasPdfHeader, readUpload } from './readUpload';
export { getImages, setFileReferences } from './references';
export {
  buildFileDownload,
  deleteFiles,
  getFile,
  getReadableFile,
  readFileBytes,
  setFileReaders,
  storeFile,
  streamFile,
} from './storage';
export { storeImage } from './storeImage';
export { files, type FileRow } from './tables';
