// Jest loads the whole app again for each test file, so the suites that render it share this one.
import './suites/screens';
import './suites/device';
