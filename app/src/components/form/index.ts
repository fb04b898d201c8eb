export { DateTimeField } from './DateTimeField';
export { FormTextField } from './FormTextField';
export { ReasonSheet } from './ReasonSheet';
export { SubmitButton } from './SubmitButton';
export { useSubmitForm } from './useSubmitForm';
