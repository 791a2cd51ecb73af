export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

const buildPart = ({ disposition = 'name="file"; filename="id.pdf"', content = '%PDF-1.7' }) =>
  `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;

/** Each part is `{disposition, content}`, and defaults to a PDF in the field `file`. */
export const buildMultipartBody = (parts = [{}]) =>
  `${parts.map(buildPart).join('')}--boundary--\r\n`;
