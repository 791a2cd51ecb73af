const IMAGE_TYPES = 'image/jpeg,image/png,image/webp';

const pickFile = (acceptedTypes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.hidden = true;

    const closeInput = (result) => {
      input.remove();
      resolve(result);
    };
    input.addEventListener('cancel', () => closeInput({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const [file] = input.files;
      const { name, type, size } = file;
      closeInput({ status: 'picked', file: { uri: URL.createObjectURL(file), name, type, size } });
    });

    document.body.append(input);
    input.click();
  });

export class FakeFilePicker {
  /** Set to denied or blocked to make `takePhoto` resolve that status. */
  cameraPermission = 'granted';

  takePhoto = async () =>
    this.cameraPermission === 'granted' ? pickFile(IMAGE_TYPES) : { status: this.cameraPermission };

  pickPhoto = () => pickFile(IMAGE_TYPES);

  pickDocument = () => pickFile(`application/pdf,${IMAGE_TYPES}`);

  createUploadForm = async ({ uri, name }) => {
    const response = await fetch(uri);
    const form = new FormData();
    form.append('file', await response.blob(), name);
    return form;
  };
}
