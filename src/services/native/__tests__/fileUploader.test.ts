import {stopUpload, uploadFiles} from '@dr.pogodin/react-native-fs';

import {fileUploader} from '../fileUploader';

jest.mock('@dr.pogodin/react-native-fs', () => ({uploadFiles: jest.fn(), stopUpload: jest.fn()}));

const JOB_ID = 7;
const REQUEST = {
  fileUri: 'file:///My%20Files/a.jpg',
  uploadUrl: 'http://localhost/upload',
  contentType: 'image/jpeg',
};

function mockUploadStatus(statusCode: number) {
  jest.mocked(uploadFiles).mockReturnValue({jobId: JOB_ID, promise: Promise.resolve({statusCode})});
}

it('passes the native module a decoded path instead of a URI', async () => {
  mockUploadStatus(200);

  await fileUploader.uploadFile(REQUEST);

  expect(jest.mocked(uploadFiles).mock.lastCall).toMatchObject([
    {files: [{filepath: '/My Files/a.jpg'}]},
  ]);
});

it('rejects status 0, with which iOS reports a lost connection', async () => {
  mockUploadStatus(0);

  await expect(fileUploader.uploadFile(REQUEST)).rejects.toThrow('got 0');
});

it('stops the native upload when the signal aborts', async () => {
  mockUploadStatus(200);
  const controller = new AbortController();
  const upload = fileUploader.uploadFile({...REQUEST, signal: controller.signal});

  controller.abort();
  await upload;

  expect(stopUpload).toHaveBeenCalledWith(JOB_ID);
});
