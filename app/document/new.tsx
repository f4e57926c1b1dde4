export { DocumentEditorScreen as default } from '../../src/features/documents/document-editor-screen';
