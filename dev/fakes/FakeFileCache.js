export class FakeFileCache {
  fileNamesByUri = new Map();

  downloadFile = async ({ url, token, fileName }) => {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`Download failed with HTTP status ${response.status}`);

    const localUri = URL.createObjectURL(await response.blob());
    this.fileNamesByUri.set(localUri, fileName);
    return localUri;
  };

  openPdf = async (localUri) => {
    window.open(localUri);
  };

  shareCsv = async (localUri) => {
    const link = document.createElement('a');
    link.href = localUri;
    link.download = this.fileNamesByUri.get(localUri);
    link.click();
  };

  shareJson = this.shareCsv;

  deleteFiles = async () => {
    for (const localUri of this.fileNamesByUri.keys()) URL.revokeObjectURL(localUri);
    this.fileNamesByUri.clear();
  };
}
