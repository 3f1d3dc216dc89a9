import {fileUploader} from '../fileUploader';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({File: jest.fn(() => ({upload: mockUpload}))}));

it('rejects an error status, with which the native upload still resolves', async () => {
  mockUpload.mockResolvedValue({status: 403});

  const upload = fileUploader.uploadFile({
    fileUri: 'file:///a.jpg',
    uploadUrl: 'http://localhost/upload',
    contentType: 'image/jpeg',
  });

  await expect(upload).rejects.toThrow('got 403');
});
