export { DateTimeField } from './DateTimeField';
export { FormTextField } from './FormTextField';
export { SubmitButton } from './SubmitButton';
export { useSubmitForm } from './useSubmitForm';
