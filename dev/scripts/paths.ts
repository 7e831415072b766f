import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const DEV_PYTHON_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/python');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** The environment in which Python can import both `dewbook` and `dewbook_dev`. */
export const PYTHON_ENVIRONMENT = {
  ...process.env,
  PYTHONPATH: [SERVER_DIRECTORY, DEV_PYTHON_DIRECTORY].join(path.delimiter),
};
