import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/** Returns the result of the enclosing screen's `useEditorState`. */
export const useEditor = () => useContext(EditorContext);
