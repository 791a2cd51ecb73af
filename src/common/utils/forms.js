/** The field's validation message, once it has been blurred or the form has been submitted. */
export const getFieldError = (formik, name) => {
  const { touched, error } = formik.getFieldMeta(name);

  return touched ? error : undefined;
};

/** Binds a `TextField` to Formik. The error appears on blur, then follows each change. */
export const getTextFieldProps = (formik, name) => ({
  value: formik.getFieldMeta(name).value,
  error: getFieldError(formik, name),
  onChangeText: (text) => formik.setFieldValue(name, text),
  onBlur: () => formik.setFieldTouched(name),
});
