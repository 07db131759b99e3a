import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { DeleteAction } from '@/components/DeleteAction';
import { DeviceFields } from '@/components/forms/DeviceFields';
import { FormPage } from '@/components/forms/FormPage';
import { Loaded } from '@/components/Loaded';
import { Remark } from '@/components/Remark';
import { deviceForm } from '@/domain/battery/forms';
import type { RecordDetail } from '@/services/battery/records.service';
import {
  useEditDeviceMutation,
  useRecordQuery,
  useRemoveDeviceMutation,
} from '@/state/battery.api';

/** Edits the device of a record, whose capacity a corrected design capacity must fit. */
export function EditDeviceScreen({ route }: StaticScreenProps<{ recordId: string }>) {
  const navigation = useNavigation();
  const query = useRecordQuery(route.params.recordId);

  // The screens underneath showed the deleted device too.
  useEffect(() => {
    if (query.data === null) navigation.dispatch(StackActions.popToTop());
  }, [query.data, navigation]);

  return <Loaded query={query}>{(found) => found && <DeviceForm {...found} />}</Loaded>;
}

function DeviceForm({ device, record }: RecordDetail) {
  const [editDevice] = useEditDeviceMutation();
  const [removeDevice] = useRemoveDeviceMutation();
  const heldMah = record.capacityMethod === 'derived' ? null : record.fullChargeCapacityMah;
  const form = useForm({
    resolver: zodResolver(deviceForm(heldMah)),
    defaultValues: {
      name: device.name,
      designCapacityMah: String(device.designCapacityMah),
      isThisPhone: device.isThisPhone,
    },
  });

  return (
    <FormPage form={form} onSave={(changes) => editDevice({ device, changes })}>
      <DeviceFields control={form.control} mayBeThisPhone />
      <Remark>
        Health follows a corrected design capacity in every record, except those whose own file
        stated one.
      </Remark>
      <DeleteAction
        label="Delete device"
        consequence={`Every battery record of ${device.name} goes with it.`}
        onConfirm={() => removeDevice(device.id)}
      />
    </FormPage>
  );
}
