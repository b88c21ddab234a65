import { browserDevices } from './browserDevices';
import { directCarrier } from './directCarrier';
import { holdCall } from './holdCall';
import type { VideoService } from './VideoService';
import { browserZego } from './browserZego';
import { zegoCarrier } from './zegoCarrier';

export const video: VideoService = {
  start: (access, sending, report) =>
    holdCall(access.token, sending, report, (line) => {
      const devices = browserDevices(sending, line);
      return access.provider === 'zego'
        ? zegoCarrier(access, line, (listener) => browserZego(access, devices, listener))
        : directCarrier(access, line, devices);
    }),
};
