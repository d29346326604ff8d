import type { GpuInfo } from '../../services/bridge/hardware';
import { parsePositive, parseText } from './exposedValues';

const OPEN_GL_VERSION_PATTERN = /^OpenGL ES (\d+\.\d+)(.*)/;

export type Gpu = ReturnType<typeof parseGpu>;

function unpackVulkanVersion(packedVersion: number): string {
  const major = Math.floor(packedVersion / 2 ** 22);
  const minor = Math.floor(packedVersion / 2 ** 12) % 2 ** 10;
  const patch = packedVersion % 2 ** 12;
  return `${major}.${minor}.${patch}`;
}

export function parseGpu(info: GpuInfo) {
  const [, openGlVersion, driver] = info.openGlVersion?.match(OPEN_GL_VERSION_PATTERN) ?? [];
  const vulkanVersion = parsePositive(info.vulkanVersion);
  return {
    renderer: parseText(info.renderer),
    vendor: parseText(info.vendor),
    openGlVersion: parseText(openGlVersion),
    driver: parseText(driver),
    vulkanVersion: vulkanVersion === null ? null : unpackVulkanVersion(vulkanVersion),
  };
}
