import { palette } from '@partiu/contract';
import { toCanvas } from 'qrcode';

interface Door {
  id: string;
  name: string;
  payload: string;
}

const FRAME = { width: 480, height: 720 };
const QR_SIDE = 230;
const FRAME_MS = 200;
const ASK_EVERY_MS = 10_000;

function createPicker() {
  const picker = document.createElement('select');
  picker.ariaLabel = 'Stand-in camera';
  picker.style.cssText =
    'position: fixed; top: 12px; right: 20px; width: 170px; padding: 8px; border-radius: 12px; font: 13px system-ui';
  picker.add(new Option('Point camera at…', ''));
  return picker;
}

/** A video of the QR of whichever door is picked. The picker shows for as long as the video runs. */
function filmDoors(doorsUrl: string): MediaStream {
  const picker = document.body.appendChild(createPicker());
  const canvas = Object.assign(document.createElement('canvas'), FRAME);
  const brush = canvas.getContext('2d')!;
  const stream = canvas.captureStream();
  let doors: Door[] = [];

  async function ask() {
    const known = new Set(doors.map(({ id }) => id));
    doors = await (await fetch(doorsUrl)).json();
    for (const { id, name } of doors) if (!known.has(id)) picker.add(new Option(name, id));
  }

  async function draw() {
    const door = doors.find(({ id }) => id === picker.value);
    const qr = door && (await toCanvas(door.payload, { width: QR_SIDE }));
    brush.fillStyle = palette.light.text;
    brush.fillRect(0, 0, FRAME.width, FRAME.height);
    if (qr) brush.drawImage(qr, (FRAME.width - QR_SIDE) / 2, FRAME.height * 0.3);
  }

  void ask();
  const asking = setInterval(ask, ASK_EVERY_MS);
  const filming = setInterval(() => {
    if (stream.active) return void draw();
    [asking, filming].forEach(clearInterval);
    picker.remove();
  }, FRAME_MS);
  return stream;
}

/** One computer cannot film its own screen, so the browser gets a camera that can be pointed at any door. */
export function installStandInCamera(doorsUrl: string) {
  const { mediaDevices, permissions } = navigator;
  const query = permissions.query.bind(permissions);
  permissions.query = async (asked) =>
    asked.name === 'camera' ? ({ state: 'granted' } as PermissionStatus) : query(asked);
  mediaDevices.getUserMedia = async () => filmDoors(doorsUrl);
}
