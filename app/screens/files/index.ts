import type { AppFeature } from '@/app/appFeature';
import { startSavedFileCaching } from '@/src/features/files/contentWrites';
import type { LocalFileDetail, SortKey } from '@/src/features/files/fileRules';
import type { FileLocation } from '@/src/features/files/treeWrites';
import type { TextFormat } from '@/src/features/preview/previewFormat';
import type { FileItem, PathSegment } from '@/src/services/api/generated';
import { FileConflictAlert } from './components/FileConflictAlert';
import { FileEditorScreen } from './FileEditorScreen';
import { FileNameScreen } from './FileNameScreen';
import { FileScreen } from './FileScreen';
import { FilesScreen } from './FilesScreen';
import { FileTrashScreen } from './FileTrashScreen';
import { FileVersionScreen } from './FileVersionScreen';
import { FileVersionsScreen } from './FileVersionsScreen';
import { MoveFileScreen } from './MoveFileScreen';
import { NewTextFileScreen } from './NewTextFileScreen';

export type FilesParamList = {
  /** `path` leads from the top level to the folder that is shown. */
  Files: { path: PathSegment[]; sortBy?: SortKey };
  File: { fileItemId: string };
  FileEditor: { item: LocalFileDetail };
  /** Renames `item`, or names a new folder at `location`. */
  FileName: { item: FileItem } | { location: FileLocation };
  FileTrash: undefined;
  FileVersions: { fileItemId: string };
  /** A link passes `version` as a string. */
  FileVersion: { fileItemId: string; version: number | string };
  MoveFile: { item: FileItem };
  NewTextFile: { location: FileLocation; format: TextFormat };
};

export const filesFeature: AppFeature = {
  screens: {
    Files: { component: FilesScreen },
    File: { component: FileScreen, path: 'file-items/:fileItemId' },
    FileEditor: { component: FileEditorScreen },
    FileName: { component: FileNameScreen },
    FileTrash: { component: FileTrashScreen },
    FileVersions: { component: FileVersionsScreen },
    FileVersion: { component: FileVersionScreen, path: 'file-items/:fileItemId/versions/:version' },
    MoveFile: { component: MoveFileScreen },
    NewTextFile: { component: NewTextFileScreen },
  },
  sessionProcesses: [startSavedFileCaching],
  rootWidgets: [{ order: 50, Component: FileConflictAlert }],
  meShortcuts: [
    {
      order: 30,
      labelKey: 'files.title',
      icon: 'folder',
      color: 'teal',
      onPress: (navigation) => navigation.navigate('Files', { path: [] }),
    },
  ],
};
