import { Router } from 'express';

export const exportRoutes = () => Router();
