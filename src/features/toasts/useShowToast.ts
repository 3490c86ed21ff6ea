import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { presentToast, type ToastContent } from './toastSlice';

export const useShowToast = (): ((toast: ToastContent) => void) => {
  const dispatch = useDispatch();
  return useCallback(toast => dispatch(presentToast(toast)), [dispatch]);
};
