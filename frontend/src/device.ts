import type { Position, Viewport } from '@platazo/contract';
import type { ComponentType, ReactElement } from 'react';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface LocationFix extends Position {
  accuracyMeters: number;
}

export interface LocationSource {
  /** Resolves to `denied` also when location services are off. */
  getAccess(options: { canPrompt: boolean }): Promise<LocationAccess>;
  getRecentFix(): Promise<LocationFix | null>;
  /** May never settle, so callers apply their own timeout. */
  getCurrentFix(): Promise<LocationFix>;
}

/** JPEG files of drafts, addressed by id because the app's directory can move between launches. */
export interface PhotoFiles {
  store(id: string, sourceUri: string): Promise<void>;
  /** Resolves to null when the file is gone. */
  getUri(id: string): Promise<string | null>;
  delete(id: string): Promise<void>;
  /** Returns the value to append to FormData. */
  createUploadPart(uri: string): Promise<Blob>;
}

export interface PhotoAccess {
  requestCameraAccess(): Promise<boolean>;
  requestLibraryWriteAccess(): Promise<boolean>;
  saveToLibrary(uri: string): Promise<void>;
}

export interface ShareSheet {
  shareLink(content: { message: string; url: string; imageUrl: string }): Promise<void>;
  exportJsonFile(fileName: string, json: string): Promise<void>;
}

export interface SystemServices {
  openSettings(): Promise<void>;
  openDirections(destination: Position & { name: string }): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapRegion extends MapCamera {
  /** Longitudes may lie beyond ±180. */
  bounds: Viewport;
}

export interface MapMarker extends Position {
  id: string;
  element: ReactElement;
  isOnTop?: boolean;
}

export interface MapViewProps {
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  markers: MapMarker[];
  isStatic?: boolean;
  onLoad(): void;
  /** Called once the map has loaded and after every movement. */
  onRegionChange?(region: MapRegion): void;
}

/** The parts of the app that need a phone. Each entry point passes its own implementations. */
export interface DeviceAdapters {
  tokenStore: TokenStore;
  location: LocationSource;
  photoFiles: PhotoFiles;
  photoAccess: PhotoAccess;
  shareSheet: ShareSheet;
  system: SystemServices;
  /** Null when no map can be drawn. */
  MapView: ComponentType<MapViewProps> | null;
}
